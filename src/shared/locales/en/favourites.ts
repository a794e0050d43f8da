export const favourites = {
  add: 'Add to favourites',
  remove: 'Remove from favourites',
  emptyTitle: 'Your spots, at a glance',
  emptyMessage: 'Tap the heart on a spot to see here when it’s dry.',
  browse: 'Browse spots',
};
