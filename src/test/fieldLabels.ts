export const SOURCE = /^Phrase · /;
export const TRANSLATION = /^Translation · /;
export const READING = /^Reading · /;
