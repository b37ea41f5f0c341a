export type Access = 'unasked' | 'granted' | 'denied';

export type StopListening = () => void;
