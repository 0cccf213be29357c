export { GameScreen } from './game-screen';
export { LearnScreen } from './learn-screen';
export { MissionScreen } from './mission-screen';
