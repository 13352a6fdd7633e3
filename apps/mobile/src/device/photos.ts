export interface PhotoLibrary {}
