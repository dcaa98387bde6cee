export { contrast, readableTextOn } from './color';
export { default as tokens } from './tokens.json';
