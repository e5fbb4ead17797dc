export { default as EmptyMangrove } from './emptyMangrove';
export { default as Logo } from './logo';
export { default as MangroveScene } from './mangroveScene';
