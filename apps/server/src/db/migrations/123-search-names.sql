-- Folds the letters of LETTER_FOLDS in packages/domain/src/text.ts.
update members
set search_name = replace(replace(replace(replace(
  translate(search_name, 'ðđħıłø', 'ddhilo'), 'æ', 'ae'), 'œ', 'oe'), 'ß', 'ss'), 'þ', 'th')
where search_name ~ '[æðđħıłøœßþ]';
