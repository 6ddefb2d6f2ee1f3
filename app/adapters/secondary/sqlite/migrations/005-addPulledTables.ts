export const ADD_PULLED_TABLES = `
	ALTER TABLE sync_states ADD pulled_tables TEXT NOT NULL DEFAULT '["equipment","setups","bags","shots"]';
`;
