// Only rem follows the browser's text size.
export const textUnit = (points) => `${points / 16}rem`;
