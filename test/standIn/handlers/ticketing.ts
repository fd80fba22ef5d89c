export const ticketingRoutes = [];
