export const units = {
  celsius: '%{value}°C',
  fahrenheit: '%{value}°F',
  kilometresPerHour: '%{value} km/h',
  milesPerHour: '%{value} mph',
  millimetres: '%{value} mm',
  inches: '%{value} in',
  metres: '%{value} m',
  kilometres: '%{value} km',
  feet: '%{value} ft',
  miles: '%{value} mi',
};
