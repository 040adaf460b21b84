/** The lengths that bank transfers carry. The server enforces the same ones. */
export const MAX_NAME_LENGTH = 70;
export const MAX_CITY_LENGTH = 35;
export const MAX_REFERENCE_LENGTH = 140;
