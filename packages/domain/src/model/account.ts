export const ROLES = ['host', 'guest'] as const;
export type Role = (typeof ROLES)[number];

export type User = {
  id: string;
  authId: string;
  role: Role;
  name: string;
  email: string;
  phone: string | null;
  pushEnabled: boolean;
  registrationAlertsEnabled: boolean;
  messageEmailsEnabled: boolean;
  createdAt: number;
};

export type Plan = {
  userId: string;
  tier: 'basic';
  eventLimit: number;
  guestLimitPerEvent: number;
};
