export const fetchTeamMembers = (api) => api.get('/team-members');
