export * from './trainerProfile.ts';
