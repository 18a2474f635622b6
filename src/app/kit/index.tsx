export { MidiSetupScreen as default } from '@/features/kit/setup/midi-setup-screen';
