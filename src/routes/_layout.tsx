export { default, unstable_settings } from '@/startup/AppShell';
