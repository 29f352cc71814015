export const fetchVehicles = (api, params) => api.get('/vehicles', { params });

export const fetchVehicle = (api, id) => api.get(`/vehicles/${id}`);

export const postVehicle = (api, vehicle) => api.post('/vehicles', vehicle);

export const patchVehicle = (api, id, changes) => api.patch(`/vehicles/${id}`, changes);

export const fetchBookings = (api, params) => api.get('/bookings', { params });

export const fetchBooking = (api, id) => api.get(`/bookings/${id}`);

export const postBooking = (api, booking) => api.post('/bookings', booking);

export const patchBooking = (api, id, changes) => api.patch(`/bookings/${id}`, changes);

export const postBookingCancellation = (api, id, body) => api.post(`/bookings/${id}/cancel`, body);

export const postCheckOut = (api, id, body) => api.post(`/bookings/${id}/check-out`, body);

export const postReturn = (api, id, body) => api.post(`/bookings/${id}/return`, body);
