export * from '../race/finishTime';
