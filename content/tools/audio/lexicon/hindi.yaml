# Word: its pronunciation, respelled in Devanagari. Parts separated by a hyphen are pronounced
# like separate words, and a virama silences a vowel.
यह: ये
वह: वो
छः: छे
छह: छे
अगरतला: अगर-तला
असफल: अ-सफल
ईटानगर: ईटा-नगर
फ़रहान: फ़र्हान
राजसमंद: राज-समंद
सिरहाने: सिर्हाने
