export * from './modalSnackbar';
export * from './Snackbar';
