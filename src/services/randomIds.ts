export interface RandomIds {
  generateUuid(): string;
}
