"""The most frequent words of a language."""

from wordfreq import get_frequency_list, top_n_list


def list_frequent_words(language: str, count: int, wordlist: str = "best") -> list[str]:
    """Return `count` words, most frequent first, without keeping wordfreq's whole list loaded."""
    # Copied, because each original string would keep its whole block of memory allocated.
    text = "\n".join(top_n_list(language, count, wordlist))
    top_n_list.cache_clear()
    get_frequency_list.cache_clear()
    return text.split("\n")
