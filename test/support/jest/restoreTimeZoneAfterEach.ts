import { restoreTimeZone } from "../setTimeZone";

afterEach(restoreTimeZone);
