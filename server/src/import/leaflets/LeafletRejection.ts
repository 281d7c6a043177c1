/** Stops the conversion of one leaflet. `message` is the cause that the import reports. */
export class LeafletRejection extends Error {}
