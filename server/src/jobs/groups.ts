export const groupJobs = {};
