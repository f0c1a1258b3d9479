export * from '../race/segments';
