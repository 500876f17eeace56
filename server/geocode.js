export function geocodeRoute(request, response) {
  response.sendStatus(501);
}
