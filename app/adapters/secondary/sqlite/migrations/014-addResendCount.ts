export const ADD_RESEND_COUNT = `
	ALTER TABLE attachments ADD COLUMN resend_count INTEGER NOT NULL DEFAULT 0;
`;
