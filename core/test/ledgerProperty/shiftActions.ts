export const shiftActions = [];
