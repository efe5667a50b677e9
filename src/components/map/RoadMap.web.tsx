export { DrawnMap as RoadMap } from './DrawnMap';
