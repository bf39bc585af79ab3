export type EmergencyEvent = { type: 'emergency.ended'; emergencyId: string };
