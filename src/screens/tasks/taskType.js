export const taskType = { name: 'task', path: '/tasks' };
