declare module 'vt-pbf' {
  const vtPbf: {
    fromGeojsonVt(layers: Record<string, { features: unknown[] }>, options: { version: number }): Uint8Array;
  };
  export default vtPbf;
}
