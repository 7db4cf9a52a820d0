/** `quantized` multiplies in int8. `float` matches the test vectors, with four times the memory. */
export type WeightFormat = 'quantized' | 'float';
