export * from './Bar';
export * from './BarButton';
