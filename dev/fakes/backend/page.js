export const buildPage = (items, nextCursor = null) => ({ items: [...items], nextCursor });
