export { UnknownRoute as default } from '@/startup/UnknownRoute';
