// Moves a draft's running timer from its form values to its brew session.
export const ADD_BREW_SESSIONS = `
	UPDATE key_values
	SET value = json_set(value, '$.brewSession', json_object('startedAtMs', value ->> '$.values.timerStartedAtMs'))
	WHERE key GLOB 'shotDraft:*' AND value ->> '$.values.timerStartedAtMs' IS NOT NULL;
`;
