/** Home for a member without results, orders or wearables. */
export const home = { unreadNotificationCount: 0 };

export const responses = { 'GET /home': home };
