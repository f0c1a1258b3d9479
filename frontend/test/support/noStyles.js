// Class names are compiled by Metro, which jest does not run.
