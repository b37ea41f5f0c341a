import { endpoint } from './endpoint';
import { nothing } from './fields';

export const getHealth = endpoint({ method: 'get', path: '/health', open: true, reply: nothing });
