export { TabLayout as default } from '@/startup/TabLayout';
