export const INVITATION_LIFETIME_DAYS = 7;

/** Members and open invitations together. */
export const MAX_TEAM_SIZE = 50;
