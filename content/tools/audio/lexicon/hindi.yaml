# Word: its pronunciation, respelled in Devanagari. Parts separated by a hyphen are pronounced
# like separate words, and a virama silences a vowel.
यह: ये
वह: वो
छः: छे
छह: छे
