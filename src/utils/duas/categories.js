export const CATEGORIES = ['daily', 'weekday', 'occasion', 'ziyarat', 'munajat'];
