CREATE EXTENSION IF NOT EXISTS btree_gist;--> statement-breakpoint
CREATE EXTENSION IF NOT EXISTS unaccent;--> statement-breakpoint

-- The words of source_text in lower case, without accents or apostrophes.
-- "&" becomes "and", "%" is a word, and other punctuation separates words.
CREATE FUNCTION split_search_words(source_text text) RETURNS text[]
LANGUAGE sql STABLE PARALLEL SAFE
RETURN array_remove(
  regexp_split_to_array(
    replace(replace(
      translate(lower(unaccent(normalize(source_text, NFKC))), '''', ''),
      '&', ' and '), '%', ' % '),
    '(?!%)[[:space:][:punct:]]'
  ),
  ''
);--> statement-breakpoint

-- A word, and the word with each character deleted in turn. Two words that
-- differ by one insertion, deletion, substitution or transposition share a key.
-- Keys under four characters are omitted, because "brow" must not find "blow".
CREATE FUNCTION list_typo_keys(word text) RETURNS text[]
LANGUAGE plpgsql IMMUTABLE STRICT PARALLEL SAFE AS $$
DECLARE
  typo_keys text[] := '{}';
BEGIN
  IF length(word) >= 4 THEN
    typo_keys := ARRAY['~' || word];
  END IF;
  -- The upper bound keeps a vector or query within PostgreSQL's size limit.
  IF length(word) BETWEEN 5 AND 30 THEN
    FOR char_index IN 1..length(word) LOOP
      typo_keys := typo_keys || ('~' || overlay(word PLACING '' FROM char_index FOR 1));
    END LOOP;
  END IF;
  RETURN typo_keys;
END
$$;--> statement-breakpoint

-- Generated columns call this function, and pg_restore computes them with an
-- empty search_path, hence the qualified names.
CREATE FUNCTION build_search_vector(source_text text) RETURNS tsvector
LANGUAGE plpgsql IMMUTABLE STRICT PARALLEL SAFE AS $$
DECLARE
  word text;
  lexemes text[] := '{}';
BEGIN
  -- "Blow-dry" is also indexed as "blowdry".
  IF source_text LIKE '%-%' THEN
    source_text := source_text || ' ' || replace(source_text, '-', '');
  END IF;
  FOREACH word IN ARRAY public.split_search_words(source_text) LOOP
    lexemes := lexemes || (word || public.list_typo_keys(word));
  END LOOP;
  RETURN array_to_tsvector(lexemes);
END
$$;--> statement-breakpoint

-- Matches each word of query_text as a prefix or, if allows_typos, with one
-- typo. word_operator is '&' or '|'. Null if query_text has no words.
-- PARALLEL UNSAFE keeps searches serial: starting workers takes longer than they do.
CREATE FUNCTION build_search_query(query_text text, word_operator text, allows_typos boolean)
RETURNS tsquery LANGUAGE plpgsql IMMUTABLE STRICT PARALLEL UNSAFE AS $$
DECLARE
  word text;
  word_query text;
  typo_key text;
  word_queries text[];
BEGIN
  FOREACH word IN ARRAY split_search_words(query_text) LOOP
    word_query := quote_literal(word) || ':*';
    IF allows_typos THEN
      FOREACH typo_key IN ARRAY list_typo_keys(word) LOOP
        word_query := word_query || '|' || quote_literal(typo_key);
      END LOOP;
    END IF;
    -- A four-character word has no deletion keys to find its transpositions.
    IF allows_typos AND length(word) = 4 THEN
      FOR char_index IN 1..3 LOOP
        word_query := word_query || '|' || quote_literal(
          overlay(word PLACING reverse(substr(word, char_index, 2)) FROM char_index)
        );
      END LOOP;
    END IF;
    word_queries := word_queries || ('(' || word_query || ')');
  END LOOP;
  RETURN array_to_string(word_queries, word_operator)::tsquery;
END
$$;
