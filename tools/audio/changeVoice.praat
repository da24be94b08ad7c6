# Changes a speaker's pitch and formants independently, by overlap-add resynthesis.
form Change voice
  sentence wave_path
  positive formant_scale
  positive median_pitch_hz
  positive pitch_range_scale
endform

min_pitch_hz = 100
max_pitch_hz = 400
duration_scale = 1

# Unvoiced sounds are resynthesised at random, and the output must be repeatable.
random_initializeWithSeedUnsafelyButPredictably (1)

Read from file: wave_path$
Change gender: min_pitch_hz, max_pitch_hz, formant_scale, median_pitch_hz, pitch_range_scale, duration_scale
Scale peak: 0.7
Save as WAV file: wave_path$
