import { exportRoutes } from './exportRoutes.js';
import { importRoutes } from './importRoutes.js';

export default { routes: [...importRoutes, ...exportRoutes] };
