import {cleanupAsync} from '@testing-library/react-native/pure';

// The library's own cleanup yields a macrotask first, in which timers fire outside act().
afterEach(() => cleanupAsync());
