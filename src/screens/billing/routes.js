export const billingRoutes = [];
