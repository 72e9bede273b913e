// Phones scale plain font sizes by the system text size themselves.
export const textUnit = (points) => points;
