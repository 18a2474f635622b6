// A build embeds app.json as `Constants.expoConfig`. Jest does not.
jest.mock('expo-constants', () => ({ expoConfig: require('../../app.json').expo }));
