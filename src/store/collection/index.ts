export * from './chunks';
export * from './collectionActions';
export * from './CollectionIndex';
export * from './createCollectionStore';
export * from './types';
export * from './useCollection';
