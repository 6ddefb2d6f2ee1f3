import { createContext } from "react";

/** The open workspace's name, for the screen frames. Null for an account with one workspace. */
export const WorkspaceNameContext = createContext<string | null>(null);
