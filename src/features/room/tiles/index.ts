export { TileGrid } from './tile-grid';
