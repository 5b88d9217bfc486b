export const MAX_HASHES_PER_CALL = 500;
