export const guestPassRoutes = [];
