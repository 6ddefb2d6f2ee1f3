export const DEFAULT_API_URL = "http://localhost:3000";
